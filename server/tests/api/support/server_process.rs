use std::io::{BufRead, BufReader};
use std::process::{Child, Command, ExitStatus, Stdio};

use tempfile::NamedTempFile;

use super::wait_until;

/// A running `rockhead-server serve`, killed when dropped.
pub struct ServerProcess {
    pub url: String,
    child: Child,
    log_file: NamedTempFile,
}

pub fn build_server_command(database_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_rockhead-server"));
    command
        .env("DATABASE_URL", database_url)
        .env_remove("CORS_ALLOWED_ORIGINS")
        .env_remove("TRUSTED_PROXIES")
        .env_remove("RUST_LOG");
    // An inherited endpoint would send the S3 tests' requests to a real service.
    for (name, _) in std::env::vars_os() {
        if name.to_string_lossy().starts_with("AWS_") {
            command.env_remove(name);
        }
    }
    command
}

impl ServerProcess {
    pub fn spawn(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        command
            .arg("serve")
            .stdout(Stdio::piped())
            .stderr(log_file.reopen().unwrap());
        let mut server = Self {
            url: String::new(),
            child: command.spawn().unwrap(),
            log_file,
        };

        let mut first_line = String::new();
        let stdout = server.child.stdout.as_mut().unwrap();
        BufReader::new(stdout).read_line(&mut first_line).unwrap();
        let url = first_line.trim().strip_prefix("Listening on ");
        server.url = url.expect("the server did not start").to_owned();
        server
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }

    pub async fn wait_for_log(&self, text: &str) {
        let probe = async || self.read_log().contains(text).then_some(());
        wait_until(&format!("the log contains {text:?}"), probe).await;
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || self.child.try_wait().unwrap()).await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_log());
        }
    }
}
