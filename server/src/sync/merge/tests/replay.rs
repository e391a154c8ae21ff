use super::*;

/// Builds replayed changes of which each starts from the result of the previous one.
fn build_sequence(row: &Value, patches: &[Value]) -> Vec<Change> {
    let mut before = row.clone();
    (1..)
        .zip(patches)
        .map(|(minute, patch)| {
            let change = build_replay(minute, before.clone(), patch.clone());
            before = json!(change.after);
            change
        })
        .collect()
}

#[test]
fn a_sequence_of_edits_ends_at_its_last_value_in_any_order() {
    let row = json!({"locId": "A", "lat": 50});
    let patches =
        [("B", 51), ("C", 52), ("D", 53)].map(|(loc_id, lat)| json!({"locId": loc_id, "lat": lat}));

    for changes in list_permutations(&build_sequence(&row, &patches)) {
        let (fields, conflicts) = merge_all(row.clone(), &changes);

        assert!(fields.contains_all(&build_fields(patches[2].clone()).0));
        assert!(conflicts.is_empty());
    }
}

#[test]
fn a_reverted_edit_stays_reverted_in_any_order() {
    let row = json!({"locId": "A"});
    let sequence = build_sequence(&row, &[json!({"locId": "B"}), json!({"locId": "A"})]);

    for changes in list_permutations(&sequence) {
        assert_eq!(merge_all(row.clone(), &changes).0.get("locId"), "A");
    }
}

#[test]
fn a_creation_does_not_overwrite_a_later_state() {
    let creation = build_replay(1, json!({}), json!({"locId": "A", "plannedDepth": 5}));

    let (fields, _) = merge_all(json!({"locId": "B"}), &[creation]);

    assert_eq!(json!(fields), json!({"locId": "B"}));
}

#[test]
fn concurrent_edits_conflict_again_in_any_order() {
    let row = json!({"locId": "A"});
    let edits = [(1, "B"), (2, "C")]
        .map(|(minute, loc_id)| build_replay(minute, row.clone(), json!({"locId": loc_id})));

    for changes in list_permutations(&edits) {
        assert_eq!(
            merge_all(row.clone(), &changes).1[0].loser.fields["locId"],
            "B"
        );
    }
}

#[test]
fn a_delete_that_followed_the_edits_holds_in_any_order() {
    let row = json!({"locId": "A", "deleted": false});
    let patches = [
        json!({"locId": "B"}),
        json!({"locId": "C"}),
        json!({"deleted": true}),
    ];

    for changes in list_permutations(&build_sequence(&row, &patches)) {
        assert_eq!(merge_all(row.clone(), &changes).0.get("deleted"), true);
    }
}

#[test]
fn a_delete_that_was_concurrent_with_the_edits_loses_in_any_order() {
    let row = json!({"locId": "A", "deleted": false});
    let mut all_changes = build_sequence(&row, &[json!({"locId": "B"}), json!({"locId": "C"})]);
    all_changes.push(build_replay(3, row.clone(), json!({"deleted": true})));

    for changes in list_permutations(&all_changes) {
        assert_eq!(merge_all(row.clone(), &changes).0.get("deleted"), false);
    }
}

#[test]
fn an_undone_delete_stays_undone_in_any_order() {
    let row = json!({"deleted": false});
    let sequence = build_sequence(&row, &[json!({"deleted": true}), json!({"deleted": false})]);

    for changes in list_permutations(&sequence) {
        assert_eq!(merge_all(row.clone(), &changes).0.get("deleted"), false);
    }
}

#[test]
fn an_edit_that_preceded_the_review_keeps_the_mark() {
    let review = Change {
        may_review: true,
        ..build_replay(
            2,
            json!({"locId": "B"}),
            json!({"reviewedAt": "2026-03-02T10:00:00.000Z"}),
        )
    };
    let edit = build_replay(1, json!({"locId": "A"}), json!({"locId": "B"}));

    let (fields, _) = merge_all(json!({"locId": "A"}), &[review, edit]);

    assert_eq!(fields.get("reviewedAt"), "2026-03-02T10:00:00.000Z");
}

fn build_replay(minute: u8, before: Value, patch: Value) -> Change {
    Change {
        is_replay: true,
        ..build_change(minute, before, patch)
    }
}
