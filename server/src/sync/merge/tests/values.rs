use super::*;

#[test]
fn applies_an_edit_of_the_current_value() {
    let (fields, conflicts) = merge_all(
        json!({"plannedDepth": 10}),
        &[build_change(
            1,
            json!({"plannedDepth": 10}),
            json!({"plannedDepth": 12}),
        )],
    );

    assert_eq!(fields.get("plannedDepth"), 12);
    assert!(conflicts.is_empty());
}

#[test]
fn keeps_concurrent_edits_of_different_values() {
    let row = json!({"values.colour": "grey", "values.moisture": "dry"});
    let changes = [
        build_change(1, row.clone(), json!({"values.colour": "brown"})),
        build_change(2, row.clone(), json!({"values.moisture": "wet"})),
    ];

    let (fields, conflicts) = merge_all(row, &changes);

    assert_eq!(
        fields.to_row()["values"],
        json!({"colour": "brown", "moisture": "wet"})
    );
    assert!(conflicts.is_empty());
}

#[test]
fn the_later_edit_wins_in_either_arrival_order() {
    let row = json!({"values.colour": "grey"});
    let earlier = build_change(1, row.clone(), json!({"values.colour": "brown"}));
    let later = build_change(2, row.clone(), json!({"values.colour": "red"}));

    for changes in list_permutations(&[earlier, later]) {
        let (fields, conflicts) = merge_all(row.clone(), &changes);

        assert_eq!(fields.get("values.colour"), "red");
        assert_eq!(conflicts[0].loser.fields["values.colour"], "brown");
        assert_eq!(conflicts[0].loser.user_id, build_edit(1).user_id);
    }
}

#[test]
fn identical_concurrent_edits_do_not_conflict() {
    let row = json!({"locId": "BH1"});
    let changes = [1, 2].map(|minute| build_change(minute, row.clone(), json!({"locId": "BH2"})));

    assert!(merge_all(row, &changes).1.is_empty());
}

#[test]
fn a_sequence_of_edits_applies_even_if_the_clock_moved_back() {
    let changes = [
        build_change(9, json!({"locId": "BH1"}), json!({"locId": "BH2"})),
        build_change(1, json!({"locId": "BH2"}), json!({"locId": "BH3"})),
    ];

    let (fields, conflicts) = merge_all(json!({"locId": "BH1"}), &changes);

    assert_eq!(fields.get("locId"), "BH3");
    assert!(conflicts.is_empty());
}

#[test]
fn an_integer_equals_the_same_float_at_any_depth() {
    let change = build_change(
        1,
        json!({"values.spt": {"blows": [1.0]}}),
        json!({"values.spt": {"blows": [2]}}),
    );

    assert!(
        merge_all(json!({"values.spt": {"blows": [1]}}), &[change])
            .1
            .is_empty()
    );
}

#[test]
fn a_cleared_value_has_no_entry() {
    let row = json!({"values.colour": "grey"});
    let change = build_change(1, row.clone(), json!({"values.colour": null}));

    assert_eq!(merge_all(row, &[change]).0.to_row()["values"], json!({}));
}

#[test]
fn ignores_changes_to_fixed_and_server_set_fields() {
    let row = json!({"tableKey": "strata", "remoteId": "stored"});
    let change = build_change(
        1,
        row.clone(),
        json!({"tableKey": "samples", "remoteId": "forged"}),
    );

    let (fields, _) = merge_all(row.clone(), &[change]);

    assert!(fields.contains_all(&build_fields(row).0));
}

#[test]
fn depths_and_the_values_that_they_mirror_merge_as_one_field() {
    let row = json!({"top": 1, "base": 3, "values.from": 1, "values.to": 3});
    let changes = [
        build_change(1, row.clone(), json!({"top": 2.5, "values.from": 2.5})),
        build_change(2, row.clone(), json!({"base": 2, "values.to": 2})),
    ];

    let (fields, conflicts) = merge_all(row, &changes);

    let expected = json!({"top": 1, "base": 2, "values.from": 1, "values.to": 2});
    assert!(fields.contains_all(&build_fields(expected).0));
    assert_eq!(conflicts.len(), 1);
}

#[test]
fn a_position_conflict_keeps_the_current_position() {
    let row = json!({"lat": 51.0, "lon": -1.0});
    let changes = [
        build_change(1, row.clone(), json!({"lat": 51.5})),
        build_change(2, row.clone(), json!({"lon": -1.5})),
    ];

    let (fields, conflicts) = merge_all(row, &changes);

    assert_eq!(
        (fields.get("lat"), fields.get("lon")),
        (&json!(51.5), &json!(-1.0))
    );
    assert_eq!(conflicts[0].kind, ConflictKind::Position);
}

#[test]
fn sets_combine_concurrent_additions_and_removals() {
    let row = json!({"previousBarcodes": ["A", "B"]});
    let changes = [
        build_change(1, row.clone(), json!({"previousBarcodes": ["A", "B", "C"]})),
        build_change(2, row.clone(), json!({"previousBarcodes": ["B", "D"]})),
    ];

    let (fields, conflicts) = merge_all(row, &changes);

    assert_eq!(fields.get("previousBarcodes"), &json!(["B", "C", "D"]));
    assert!(conflicts.is_empty());
}

#[test]
fn an_earlier_concurrent_edit_does_not_become_the_last_author() {
    let row = json!({"locId": "BH1"});
    let changes = [
        build_change(2, row.clone(), json!({"locId": "BH2"})),
        build_change(1, row.clone(), json!({"plannedDepth": 5})),
    ];

    assert_eq!(
        merge_all(row, &changes).0.get("updatedBy"),
        &json!(build_edit(2).user_id)
    );
}
