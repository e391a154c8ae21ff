:root { color-scheme: light dark; --background: #f3f3f3; --card: #ffffff; --foreground: #1e1e1e; --muted-foreground: #54585f; --primary: #2557b5; --primary-foreground: #ffffff; --primary-soft: #e4ecfa; }

@media (prefers-color-scheme: dark) {
  :root { --background: #131313; --card: #242424; --foreground: #ffffff; --muted-foreground: #b8bbc0; --primary: #8db4ff; --primary-foreground: #0b1b3a; --primary-soft: #1f2e4a; }
}

* { box-sizing: border-box; margin: 0; }

body { display: grid; place-items: center; min-height: 100vh; padding: 16px; background: var(--background); color: var(--foreground); font: 1.0625rem/1.45 "Source Sans 3", system-ui, sans-serif; }

main { display: grid; gap: 12px; width: 100%; max-width: 420px; padding: 0 24px 24px; overflow: hidden; border-radius: 16px; background: var(--card); }

.strata { height: 56px; margin: 0 -24px 12px; background: linear-gradient(178deg, #b9c79a 26%, #d8b796 27% 50%, #f3df9b 51% 68%, #b3bbc9 69%); }

h1, .brand, .button { font-family: Montserrat, system-ui, sans-serif; font-weight: 700; }

h1 { font-size: 1.625rem; line-height: 1.2; }

p { color: var(--muted-foreground); }

.brand { color: var(--primary); }

.button { margin: 4px 0 16px; padding: 16px; border-radius: 12px; background: var(--primary); color: var(--primary-foreground); text-align: center; text-decoration: none; }

.button:active { opacity: 0.8; }

code { padding: 14px 8px; border-radius: 12px; background: var(--primary-soft); font: 700 1.5rem ui-monospace, monospace; text-align: center; -webkit-user-select: all; user-select: all; }

.note { font-size: 0.9375rem; }
