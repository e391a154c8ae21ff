//! The editable properties of a project, and their rules.

use super::types::{CoordinateSystem, CreateProjectRequest, Project, UpdateProjectRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::parse_name;

const MAX_CODE_LENGTH: usize = 40;

pub struct ProjectDetails<'a> {
    pub code: &'a str,
    pub name: &'a str,
    pub client_name: Option<&'a str>,
    pub crs: CoordinateSystem,
    pub epsg_code: Option<i32>,
}

impl<'a> ProjectDetails<'a> {
    pub fn parse_new(request: &'a CreateProjectRequest) -> ApiResult<Self> {
        Ok(Self {
            code: parse_code(&request.code)?,
            name: parse_name("name", &request.name)?,
            client_name: parse_client_name(request.client_name.as_deref())?,
            crs: request.crs,
            epsg_code: parse_epsg_code(request.epsg_code)?,
        })
    }

    pub fn parse_update(
        project: &'a Project,
        changes: &'a UpdateProjectRequest,
    ) -> ApiResult<Self> {
        let code = parse_code(changes.code.as_ref().unwrap_or(&project.code))?;
        if code != project.code && project.latest_cursor > 0 {
            return Err(ApiError::new(
                ErrorCode::ProjectCodeLocked,
                "code cannot change once the project has data",
            ));
        }
        let client_name = changes.client_name.as_ref().unwrap_or(&project.client_name);
        Ok(Self {
            code,
            name: parse_name("name", changes.name.as_ref().unwrap_or(&project.name))?,
            client_name: parse_client_name(client_name.as_deref())?,
            crs: changes.crs.unwrap_or(project.crs),
            epsg_code: parse_epsg_code(changes.epsg_code.unwrap_or(project.epsg_code))?,
        })
    }
}

fn parse_code(value: &str) -> ApiResult<&str> {
    let code = value.trim();
    let is_printable_ascii = code.bytes().all(|byte| matches!(byte, b' '..=b'~'));
    if code.is_empty() || code.len() > MAX_CODE_LENGTH || !is_printable_ascii {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!("code must have 1 to {MAX_CODE_LENGTH} printable ASCII characters"),
        ));
    }
    Ok(code)
}

fn parse_client_name(value: Option<&str>) -> ApiResult<Option<&str>> {
    value
        .filter(|name| !name.trim().is_empty())
        .map(|name| parse_name("clientName", name))
        .transpose()
}

fn parse_epsg_code(value: Option<i32>) -> ApiResult<Option<i32>> {
    if value.is_some_and(|epsg_code| epsg_code <= 0) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "epsgCode must be positive",
        ));
    }
    Ok(value)
}
