//! JSON arrays as sets.

use std::collections::HashSet;

use serde_json::Value;

/// Applies to `current` the additions and removals that lead from `before` to `after`.
pub fn merge_sets(current: &Value, before: &Value, after: &Value) -> Value {
    let [current_set, before_set, after_set] = [current, before, after].map(collect_members);
    if current_set == before_set {
        return after.clone();
    }
    let retained = iterate_members(current)
        .filter(|member| after_set.contains(member) || !before_set.contains(member));
    let added = iterate_members(after)
        .filter(|member| !before_set.contains(member) && !current_set.contains(member));
    retained.chain(added).cloned().collect()
}

pub fn are_sets_equal(left: &Value, right: &Value) -> bool {
    collect_members(left) == collect_members(right)
}

fn collect_members(set: &Value) -> HashSet<&Value> {
    iterate_members(set).collect()
}

fn iterate_members(set: &Value) -> impl Iterator<Item = &Value> {
    set.as_array().into_iter().flatten()
}
