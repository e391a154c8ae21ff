use clap::Parser;

#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[derive(Parser)]
#[command(version, about = "The Rockhead API server")]
enum Command {
    /// Print the OpenAPI document
    Openapi,
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Openapi => println!(
            "{}",
            rockhead_server::routes::build_openapi().to_pretty_json()?
        ),
    }
    Ok(())
}
