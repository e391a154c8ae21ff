@theme static {
  /* React Native selects a weight by font family, so each weight is a family. */
  --font-body: "SourceSans3_400Regular";
  --font-body-semibold: "SourceSans3_600SemiBold";
  --font-heading: "Montserrat_600SemiBold";
  --font-heading-bold: "Montserrat_700Bold";

  --text-xs: 13px;
  --text-xs--line-height: 17px;
  --text-sm: 15px;
  --text-sm--line-height: 20px;
  --text-base: 17px;
  --text-base--line-height: 23px;
  --text-lg: 18px;
  --text-lg--line-height: 24px;
  --text-xl: 20px;
  --text-xl--line-height: 26px;
  --text-2xl: 24px;
  --text-2xl--line-height: 30px;
  --text-3xl: 30px;
  --text-3xl--line-height: 38px;

  /* The same in both themes: labels, signatures and the camera's surround. */
  --color-paper: #ffffff;
  --color-ink: #111111;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f3f3f3;
      --color-card: #ffffff;
      --color-muted: #e9eaec;
      --color-foreground: #1e1e1e;
      --color-muted-foreground: #54585f;
      --color-border: #dadada;
      --color-input-border: #85898f;
      --color-primary: #2557b5;
      --color-primary-foreground: #ffffff;
      --color-primary-soft: #e4ecfa;
      --color-warning: #7a4a00;
      --color-warning-soft: #fff1d1;
      --color-warning-border: #c47f00;
      --color-critical: #b02424;
      --color-critical-soft: #fce6e6;
      --color-success: #1b6636;
      --color-success-soft: #e0f3e6;
    }

    @variant dark {
      --color-background: #131313;
      --color-card: #242424;
      --color-muted: #333333;
      --color-foreground: #ffffff;
      --color-muted-foreground: #b8bbc0;
      --color-border: #3a3a3a;
      --color-input-border: #7c8087;
      --color-primary: #8db4ff;
      --color-primary-foreground: #0b1b3a;
      --color-primary-soft: #1f2e4a;
      --color-warning: #ffc85c;
      --color-warning-soft: #3a2e12;
      --color-warning-border: #e0a020;
      --color-critical: #ff9a9a;
      --color-critical-soft: #421e1e;
      --color-success: #7fd99c;
      --color-success-soft: #17331f;
    }
  }
}
