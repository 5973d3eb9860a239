/* The colors are the app's, from src/themes/colors.js. */
:root {
  color-scheme: light dark;
  --toolbar: #003f75;
  --on-toolbar: #fff;
  --accent: #f2c230;
  --primary: #003f75;
  --on-primary: #fff;
  --background: #f3f4f6;
  --surface: #fff;
  --border: #e5e7eb;
  --outline: #868e9c;
  --text: #111827;
  --secondary-text: #4b5563;
  --success: #166534;
  --warning: #92400e;
  --danger: #b9050d;
  --star: #b45309;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #5b9bd8;
    --on-primary: #04182b;
    --background: #121212;
    --surface: #1f1f1f;
    --border: #374151;
    --outline: #6b7280;
    --text: #fff;
    --secondary-text: #9ca3af;
    --success: #6fcf74;
    --warning: #f5b454;
    --danger: #f87171;
    --star: #f5b454;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  padding: 16px max(16px, 50% - 300px);
}

header {
  --star: var(--accent);
  display: grid;
  gap: 4px;
  padding-top: 32px;
  background: var(--toolbar);
  color: var(--on-toolbar);
}

footer {
  display: flex;
  justify-content: space-between;
  padding-top: 0;
}

footer a {
  padding: 12px 4px;
}

h1,
.headline {
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.0625rem;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
}

p:empty,
#review-posted:not(:target) {
  display: none;
}

main,
.card,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.result {
  gap: 2px;
  text-decoration: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.secondary,
.result p,
dt,
th {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 400;
}

.typed-text {
  white-space: pre-line;
  unicode-bidi: plaintext;
}

.stars {
  margin-right: 4px;
  color: var(--star);
  font-size: 1.125rem;
}

.review {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.badge,
.notice {
  background: color-mix(in srgb, currentColor 12%, var(--surface));
}

.badge {
  padding: 4px 12px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  padding: 12px 16px;
  border-radius: 8px;
  outline: 0;
  font-size: 0.875rem;
  scroll-margin: 72px;
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.danger {
  color: var(--danger);
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 4px 16px;
}

table {
  border-collapse: collapse;
}

th,
td {
  padding: 8px 0;
  text-align: left;
  vertical-align: top;
}

tr > :last-child {
  padding-left: 12px;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

tbody tr {
  border-block: 1px solid var(--border);
}

.totals {
  grid-template-columns: 1fr;
  gap: 8px;
}

.totals dd {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.totals > :last-child > * {
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
}
