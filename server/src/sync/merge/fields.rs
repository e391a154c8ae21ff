//! A row as a flat map from field path (`plannedDepth`, `values.description`) to value.

use std::collections::{BTreeMap, BTreeSet};

use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};

const VALUES_KEY: &str = "values";
const VALUES_PREFIX: &str = "values.";

/// An absent path and a null value both mean blank.
#[derive(Clone, Debug, Default, Deserialize, Serialize)]
pub struct Fields(pub BTreeMap<String, Value>);

impl Fields {
    pub fn parse_row(row_json: &str) -> serde_json::Result<Self> {
        let mut fields: BTreeMap<String, Value> = serde_json::from_str(row_json)?;
        if let Some(Value::Object(values)) = fields.remove(VALUES_KEY) {
            fields.extend(
                values
                    .into_iter()
                    .map(|(key, value)| (build_value_path(&key), value)),
            );
        }
        Ok(Self(fields))
    }

    pub fn to_row(&self) -> Value {
        let mut row = Map::new();
        let mut values = Map::new();
        for (path, value) in self.0.iter().filter(|(_, value)| !value.is_null()) {
            match path.strip_prefix(VALUES_PREFIX) {
                Some(key) => values.insert(key.to_owned(), value.clone()),
                None => row.insert(path.clone(), value.clone()),
            };
        }
        row.insert(VALUES_KEY.to_owned(), Value::Object(values));
        Value::Object(row)
    }

    pub fn get(&self, path: &str) -> &Value {
        self.0.get(path).unwrap_or(&Value::Null)
    }

    pub fn set(&mut self, path: &str, value: impl Into<Value>) {
        self.0.insert(path.to_owned(), value.into());
    }

    /// Returns an entry for each of `paths`, blank ones included.
    pub fn select_paths(&self, paths: &[&str]) -> Self {
        Self(
            paths
                .iter()
                .map(|&path| (path.to_owned(), self.get(path).clone()))
                .collect(),
        )
    }

    /// True if every entry of `subset` has an equal value here.
    pub fn contains_all(&self, subset: &BTreeMap<String, Value>) -> bool {
        subset
            .iter()
            .all(|(path, value)| are_values_equal(self.get(path), value))
    }

    pub fn list_differing_paths<'a>(&'a self, other: &'a Self) -> BTreeSet<&'a str> {
        self.0
            .keys()
            .chain(other.0.keys())
            .map(String::as_str)
            .filter(|path| !are_values_equal(self.get(path), other.get(path)))
            .collect()
    }
}

/// Returns the path of the entry `key` in a record's `values`.
pub fn build_value_path(key: &str) -> String {
    format!("{VALUES_PREFIX}{key}")
}

/// Compares numbers as JavaScript does: `1` equals `1.0`.
pub fn are_values_equal(left: &Value, right: &Value) -> bool {
    match (left, right) {
        (Value::Number(left), Value::Number(right)) => left.as_f64() == right.as_f64(),
        (Value::Array(left), Value::Array(right)) => {
            left.len() == right.len()
                && left
                    .iter()
                    .zip(right)
                    .all(|(left, right)| are_values_equal(left, right))
        }
        (Value::Object(left), Value::Object(right)) => {
            left.len() == right.len()
                && left.iter().all(|(key, left)| {
                    right
                        .get(key)
                        .is_some_and(|right| are_values_equal(left, right))
                })
        }
        _ => left == right,
    }
}
