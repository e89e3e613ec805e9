/* The colours and text styles of the app's theme/index.ts. */
@font-face {
  font-family: 'Public Sans';
  font-weight: 100 900;
  font-display: swap;
  src: url('public-sans.woff2') format('woff2');
}

:root {
  --background: #ffffff;
  --text: #000000;
  --text-secondary: #666666;
  --divider: #dedede;
  --surface: #f3f3f3;
  --rain: #1769e0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --text: #ffffff;
    --text-secondary: #9a9a9a;
    --divider: #303030;
    --surface: #161616;
    --rain: #5aa2ff;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  font-weight: inherit;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 'Public Sans',
    sans-serif;
}

a {
  color: inherit;
}

h1,
h3,
.title {
  font-size: 1.25rem;
  line-height: 1.3;
}

h2,
.sentence,
.value {
  font-size: 1.625rem;
  line-height: 1.23;
}

.percentage {
  font-size: min(5rem, 20vw);
  line-height: 1.1;
}

.caption,
.detail {
  font-size: 0.8125rem;
}

.caption,
.secondary {
  color: var(--text-secondary);
}

.emphasized {
  font-weight: 600;
}
