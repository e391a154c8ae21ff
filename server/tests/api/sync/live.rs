use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::device::{Device, TestProject};
use crate::support::{TestUser, wait_until};

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

#[tokio::test]
async fn members_and_admins_on_another_instance_are_notified_of_a_push() {
    let project = TestProject::start().await;
    let second_instance = project.app.start_instance();
    let mut member_socket = subscribe_user(&second_instance.url, &project.engineer.user).await;
    let mut admin_socket = subscribe_user(&second_instance.url, &project.admin.user).await;

    project.driller.create_location().await;

    let expected = json!({ "projectId": project.driller.project_id });
    assert_eq!(
        receive_message(&mut member_socket).await,
        Ok(expected.clone())
    );
    assert_eq!(receive_message(&mut admin_socket).await, Ok(expected));
}

#[tokio::test]
async fn a_member_removed_while_connected_is_not_notified() {
    let project = TestProject::start().await;
    let other_project = project.create_other_project().await;
    let mut socket = subscribe_user(&project.app.server.url, &project.engineer.user).await;
    let path = format!("/projects/{}", project.admin.project_id);
    project
        .admin
        .user
        .patch(&path, json!({ "memberIds": [] }))
        .await
        .into_success();

    project.admin.create_location().await;
    other_project.create_location().await;

    assert_eq!(
        receive_message(&mut socket).await,
        Ok(json!({ "projectId": other_project.project_id }))
    );
}

#[tokio::test]
async fn another_organizations_admin_is_not_notified() {
    let project = TestProject::start().await;
    let user = project.app.create_organization().await;
    let foreign_admin = Device {
        project_id: user.create_project(&[]).await,
        user,
    };
    let mut socket = subscribe_user(&project.app.server.url, &foreign_admin.user).await;

    project.driller.create_location().await;
    foreign_admin.create_location().await;

    assert_eq!(
        receive_message(&mut socket).await,
        Ok(json!({ "projectId": foreign_admin.project_id }))
    );
}

#[tokio::test]
async fn an_unknown_token_closes_the_socket_as_a_policy_violation() {
    let project = TestProject::start().await;

    let mut socket = open_socket(&project.app.server.url, "unknown").await;

    assert_eq!(receive_message(&mut socket).await, Err(1008));
}

#[tokio::test]
async fn a_shutdown_closes_the_socket() {
    let project = TestProject::start().await;
    let mut socket = subscribe_user(&project.app.server.url, &project.driller.user).await;

    project.app.server.send_sigterm();

    assert_eq!(receive_message(&mut socket).await, Err(1012));
}

#[tokio::test]
async fn notifications_resume_after_the_listener_loses_its_connection() {
    let project = TestProject::start().await;
    let mut socket = subscribe_user(&project.app.server.url, &project.engineer.user).await;
    let terminate_listener = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
                              WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    project.app.execute_sql(terminate_listener).await;
    assert_eq!(receive_message(&mut socket).await, Err(1012));

    let mut socket = subscribe_user(&project.app.server.url, &project.engineer.user).await;
    project.driller.create_location().await;

    assert_eq!(
        receive_message(&mut socket).await,
        Ok(json!({ "projectId": project.driller.project_id }))
    );
}

async fn subscribe_user(server_url: &str, user: &TestUser) -> Socket {
    let mut socket = open_socket(server_url, &user.access_token).await;
    assert_eq!(
        receive_message(&mut socket).await,
        Ok(json!({ "isAuthenticated": true }))
    );
    socket
}

async fn open_socket(server_url: &str, access_token: &str) -> Socket {
    let url = format!("{}/sync/live", server_url.replacen("http", "ws", 1));
    let (mut socket, _) = connect_async(url).await.unwrap();
    socket
        .send(Message::text(
            json!({ "accessToken": access_token }).to_string(),
        ))
        .await
        .unwrap();
    socket
}

/// Returns the next text message, or the close code as the error.
async fn receive_message(socket: &mut Socket) -> Result<Value, u16> {
    wait_until("a message arrives", async || {
        match socket.next().await.unwrap().unwrap() {
            Message::Text(text) => Some(Ok(text.parse().unwrap())),
            Message::Close(frame) => Some(Err(frame.unwrap().code.into())),
            _ => None,
        }
    })
    .await
}
