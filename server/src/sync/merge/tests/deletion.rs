use super::*;

fn build_live_row() -> Value {
    json!({"deleted": false, "caption": "Core box 1"})
}

#[test]
fn a_concurrent_edit_beats_a_later_delete_in_either_arrival_order() {
    let edit = build_change(1, build_live_row(), json!({"caption": "Core box 2"}));
    let delete = build_change(2, build_live_row(), json!({"deleted": true}));

    for changes in list_permutations(&[edit, delete]) {
        let (fields, conflicts) = merge_all(build_live_row(), &changes);

        assert_eq!(fields.get("deleted"), false);
        assert_eq!(conflicts[0].kind, ConflictKind::Delete);
        assert_eq!(conflicts[0].winner.user_id, build_edit(1).user_id);
        assert_eq!(conflicts[0].loser.user_id, build_edit(2).user_id);
    }
}

#[test]
fn two_deletes_do_not_conflict() {
    let changes =
        [1, 2].map(|minute| build_change(minute, build_live_row(), json!({"deleted": true})));

    let (fields, conflicts) = merge_all(build_live_row(), &changes);

    assert_eq!(fields.get("deleted"), true);
    assert!(conflicts.is_empty());
}

#[test]
fn a_field_that_the_server_set_does_not_prevent_a_delete() {
    let uploaded = json!({"deleted": false, "caption": "Core box 1", "remoteId": "stored"});
    let delete = build_change(1, build_live_row(), json!({"deleted": true}));

    assert_eq!(merge_all(uploaded, &[delete]).0.get("deleted"), true);
}

#[test]
fn undoing_a_delete_restores_the_row_without_a_conflict() {
    let delete = build_change(1, build_live_row(), json!({"deleted": true}));
    let undo = build_change(2, json!(delete.after), json!({"deleted": false}));

    let (fields, conflicts) = merge_all(build_live_row(), &[delete, undo]);

    assert_eq!(fields.get("deleted"), false);
    assert!(conflicts.is_empty());
}

#[test]
fn printing_a_label_does_not_beat_a_delete() {
    let print = build_change(
        1,
        build_live_row(),
        json!({"labelPrintedAt": "2026-03-02T10:00:00.000Z"}),
    );
    let delete = build_change(2, build_live_row(), json!({"deleted": true}));

    for changes in list_permutations(&[print, delete]) {
        assert_eq!(merge_all(build_live_row(), &changes).0.get("deleted"), true);
    }
}
