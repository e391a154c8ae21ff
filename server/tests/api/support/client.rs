use reqwest::{Method, RequestBuilder};
use serde::Serialize;
use serde_json::{Value, json};

/// Calls one server instance, with or without a bearer token.
#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    base_url: String,
    access_token: Option<String>,
}

#[derive(Debug, PartialEq)]
pub struct ApiResponse {
    pub status: u16,
    /// Null for an empty body.
    pub body: Value,
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let status = response.status().as_u16();
    let body = match response.text().await.unwrap().as_str() {
        "" => Value::Null,
        text => text
            .parse()
            .unwrap_or_else(|_| panic!("the {status} response is not JSON: {text}")),
    };
    ApiResponse { status, body }
}

impl ApiClient {
    pub fn new(base_url: &str, access_token: Option<&str>) -> Self {
        // Tests use plain HTTP, and loading the system's root certificates is slow.
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            // The server may close an idle connection just as a test reuses it.
            http_client: builder.pool_max_idle_per_host(0).build().unwrap(),
            base_url: base_url.to_owned(),
            access_token: access_token.map(str::to_owned),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: impl Serialize) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_without_body(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::POST, path)).await
    }

    pub async fn put(&self, path: &str, body: impl Serialize) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: impl Serialize) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> ApiResponse {
        self.post(
            "/auth/sign-in",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn refresh_session(&self, refresh_token: &str) -> ApiResponse {
        self.post("/auth/refresh", json!({ "refreshToken": refresh_token }))
            .await
    }
}

impl ApiResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn into_success(self) -> Value {
        assert!((200..300).contains(&self.status), "{self:?}");
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status, expected_status, "{self:?}");
        assert_eq!(self.body["code"], expected_code, "{self:?}");
        assert!(self.body["message"].is_string(), "{self:?}");
    }
}
