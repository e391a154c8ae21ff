pub mod field_value;
pub mod rows;
pub mod types;
