use futures_util::future::join_all;

use super::device::TestProject;

/// Three times the default size of the connection pool.
const PUSH_COUNT: usize = 30;

#[tokio::test]
async fn pushes_that_wait_for_one_project_leave_connections_for_another() {
    let project = TestProject::start().await;
    let other_device = project.create_other_project().await;
    let mut transaction = project.app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM projects WHERE id = $1 FOR NO KEY UPDATE")
        .bind(project.driller.project_id)
        .execute(&mut *transaction)
        .await
        .unwrap();

    let blocked_pushes = join_all((0..PUSH_COUNT).map(|_| project.driller.create_location()));
    let other_push = async {
        let is_push_waiting = "SELECT count(*) > 0 FROM pg_stat_activity
                               WHERE datname = current_database() AND wait_event_type = 'Lock'";
        project.app.wait_for_sql(is_push_waiting).await;
        let location = other_device.create_location().await;
        assert_eq!(other_device.pull_row(&location).await, location);
        transaction.rollback().await.unwrap();
    };

    tokio::join!(blocked_pushes, other_push);
}
