body {
  max-width: 72rem;
  margin-inline: auto;
  padding: 8px 24px 24px;
}

header,
nav,
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 24px;
}

header {
  justify-content: space-between;
}

a,
summary {
  padding-block: 15px;
  cursor: pointer;
}

a:hover,
a:active,
summary:active {
  opacity: 0.7;
}

nav a {
  color: var(--text-secondary);
  text-decoration: none;
}

nav a[aria-current='true'] {
  color: var(--text);
  text-decoration: underline 2px;
  text-underline-offset: 6px;
}

section {
  padding-block: 32px;
  border-bottom: 1px solid var(--divider);
}

section > .columns {
  margin-top: 24px;
}

h2,
.sentence {
  margin-bottom: 8px;
}

h3 {
  margin-bottom: 4px;
}

details,
footer {
  margin-top: 12px;
}

.columns,
.summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(19rem, 100%), 1fr));
  gap: 24px 48px;
}

.summary {
  align-items: center;
}

.summary dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  gap: 16px;
}

.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.hero h1 {
  width: 100%;
}

.notice {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-bottom: 48px;
  text-align: center;
}

.empty p {
  max-width: 36rem;
  text-wrap: balance;
}

.table-scroll {
  margin-block: 8px;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 8px 0 8px 8px;
  text-align: right;
  vertical-align: bottom;
}

td {
  width: 19%;
}

th:first-child {
  padding-left: 0;
  text-align: left;
}

tbody tr {
  border-top: 1px solid var(--divider);
}

.plot {
  margin: 20px 0 0 2.5rem;
}

.chart svg {
  overflow: visible;
}

.chart line {
  stroke: var(--divider);
}

.chart text {
  fill: currentColor;
  text-anchor: end;
  dominant-baseline: central;
}

.chart circle {
  fill: var(--background);
  stroke: var(--text);
  stroke-width: 1.5;
}

.temperature rect {
  fill: var(--text);
}

.umbrella rect {
  fill: var(--rain);
}

.axis {
  display: flex;
  justify-content: space-between;
}

.legend span {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin: 8px 16px 0 0;
  color: var(--text);
}
