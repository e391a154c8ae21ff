//! JSON arrays as sets.

use serde_json::Value;

use super::fields::are_values_equal;

/// Applies to `current` the additions and removals that lead from `before` to `after`.
pub fn merge_sets(current: &Value, before: &Value, after: &Value) -> Value {
    if are_sets_equal(current, before) {
        return after.clone();
    }
    let retained = iterate_members(current)
        .filter(|member| has_member(after, member) || !has_member(before, member));
    let added = iterate_members(after)
        .filter(|member| !has_member(before, member) && !has_member(current, member));
    retained.chain(added).cloned().collect()
}

pub fn are_sets_equal(left: &Value, right: &Value) -> bool {
    iterate_members(left).all(|member| has_member(right, member))
        && iterate_members(right).all(|member| has_member(left, member))
}

fn has_member(set: &Value, member: &Value) -> bool {
    iterate_members(set).any(|candidate| are_values_equal(candidate, member))
}

fn iterate_members(set: &Value) -> impl Iterator<Item = &Value> {
    set.as_array().into_iter().flatten()
}
