use std::io;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use url::Url;

use super::wait_until;

/// A loopback SMTP server that keeps what it receives.
pub struct SmtpSink {
    pub url: String,
    is_available: AtomicBool,
    unread_mail: Mutex<Vec<ReceivedMail>>,
}

pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

impl SmtpSink {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            is_available: AtomicBool::new(true),
            unread_mail: Mutex::default(),
        });
        tokio::spawn(sink.clone().accept_connections(listener));
        sink
    }

    /// An unavailable sink closes each connection without a greeting.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    /// Waits for the oldest unread mail to `recipient` and removes it.
    pub async fn receive_mail(&self, recipient: &str) -> ReceivedMail {
        wait_until(&format!("mail to {recipient} arrives"), async || {
            let mut unread_mail = self.unread_mail.lock().unwrap();
            let index = unread_mail
                .iter()
                .position(|mail| mail.recipient == recipient)?;
            Some(unread_mail.remove(index))
        })
        .await
    }

    pub async fn receive_code(&self, recipient: &str) -> String {
        let link = self.receive_mail(recipient).await.find_link();
        let (_, code) = link.query_pairs().find(|(key, _)| key == "code").unwrap();
        code.into_owned()
    }

    pub fn count_unread_mail(&self) -> usize {
        self.unread_mail.lock().unwrap().len()
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            if self.is_available.load(Ordering::SeqCst)
                && let Err(error) = self.serve_connection(stream).await
            {
                eprintln!("SMTP connection failed: {error}");
            }
        }
    }

    async fn serve_connection(&self, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "QUIT" {
                return writer.write_all(b"221 closing\r\n").await;
            }
            if command == "DATA" {
                writer.write_all(b"354 ready\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
                }
                self.unread_mail
                    .lock()
                    .unwrap()
                    .push(ReceivedMail::parse(&source));
            }
            writer.write_all(b"250 OK\r\n").await?;
        }
        Ok(())
    }
}

impl ReceivedMail {
    pub fn find_link(&self) -> Url {
        let link = self.body.lines().find(|line| line.starts_with("http"));
        Url::parse(link.expect("the mail has no link")).unwrap()
    }

    fn parse(source: &str) -> Self {
        let message = MessageParser::default().parse(source).unwrap();
        let recipient = message.to().and_then(|to| to.first()?.address());
        Self {
            recipient: recipient.unwrap().to_owned(),
            subject: message.subject().unwrap().to_owned(),
            body: message.body_text(0).unwrap().into_owned(),
        }
    }
}
