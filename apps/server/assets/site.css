/* The look that every public page shares. A page's own rules go in a sheet beside this one. */

@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url(fonts/poppins-latin-400-normal.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 500;
  font-display: swap;
  src: url(fonts/poppins-latin-500-normal.woff2);
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url(fonts/plus-jakarta-sans-latin-700-normal.woff2);
}

:root {
  --page-top: #ede5f7;
  --page-bottom: #fff;
  --card: #fff;
  --primary: #6739b7;
  --on-primary: #fff;
  --brand: linear-gradient(135deg, #6e36be, #370382);
  --tint: #eee8ff;
  --accent: #e8d5ff;
  --ink: #1a1a1a;
  --muted: #5f6470;
  --hairline: #e5e7eb;
  --outline: #8a8f9c;
  --good: #065f46;
  --good-soft: #d1fae5;
  --waiting: #92400e;
  --waiting-soft: #fef3c7;
  --bad: #b91c1c;
  --bad-soft: #ffe2e2;
  --heading: 'Plus Jakarta Sans', system-ui, sans-serif;
  accent-color: var(--primary);
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page-top: #1c102c;
    --page-bottom: #121214;
    --card: #241c33;
    --primary: #b79cff;
    --on-primary: #1c102c;
    --brand: linear-gradient(135deg, #7c4ddb, #4c1d95);
    --tint: #2a1d44;
    --accent: #3b2a5e;
    --ink: #fff;
    --muted: #a5a2b0;
    --hairline: #3a3348;
    --outline: #77718a;
    --good: #6ee7b7;
    --good-soft: #0f3326;
    --waiting: #fcd34d;
    --waiting-soft: #3b2a0b;
    --bad: #fca5a5;
    --bad-soft: #401616;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  min-height: 100vh;
  background: var(--page-bottom) linear-gradient(var(--page-top) 40vh, var(--page-bottom) 100vh) no-repeat;
  color: var(--ink);
  font:
    0.9375rem/1.55 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
strong {
  font-family: var(--heading);
  font-weight: 700;
  line-height: 1.25;
}
h1 {
  font-size: 1.625rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 0.9375rem;
}
a {
  color: var(--primary);
}
img {
  max-width: 100%;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.page {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px clamp(16px, 6vw, 24px) 0;
}
.embedded .page {
  max-width: none;
  padding: 16px 16px 0;
}
.made-with {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 24px;
  color: var(--muted);
  font: 700 0.8125rem var(--heading);
}
.muted {
  color: var(--muted);
}
.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}
.prose {
  white-space: pre-line;
}

.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 0 16px rgb(0 0 0 / 8%);
}
.hero {
  display: grid;
  gap: 6px;
  padding: 24px;
  border-radius: 20px;
  color: #fff;
  background:
    radial-gradient(circle at 96% 0, rgb(255 255 255 / 12%) 56px, transparent 57px),
    radial-gradient(circle at 0 108%, rgb(255 255 255 / 10%) 48px, transparent 49px), var(--brand);
}
.message {
  display: grid;
  justify-items: center;
  gap: 16px;
  width: 100%;
  max-width: 420px;
  margin: 14vh auto 0;
  padding: 36px 24px;
  border-radius: 32px;
  text-align: center;
}
.rows {
  padding-block: 6px;
  list-style: none;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding-block: 10px;
}
.row + .row {
  border-top: 1px solid var(--hairline);
}
.grow {
  flex: 1;
  min-width: 0;
}

.pill,
.notice {
  background: var(--tint);
  color: var(--primary);
}
.pill {
  display: inline-block;
  flex: none;
  padding: 4px 12px;
  border-radius: 40px;
  font-size: 0.8125rem;
  font-weight: 500;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.good {
  background: var(--good-soft);
  color: var(--good);
}
.waiting {
  background: var(--waiting-soft);
  color: var(--waiting);
}
.bad {
  background: var(--bad-soft);
  color: var(--bad);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 48px;
  padding: 10px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: #fff;
  font: 700 0.9375rem var(--heading);
  text-decoration: none;
  cursor: pointer;
}
.button.soft {
  background: var(--accent);
  color: var(--primary);
}
.button:active,
.button:disabled {
  opacity: 0.7;
}

.field {
  display: grid;
  gap: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: var(--ink);
  font-family: inherit;
  font-size: 1rem;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
}
.error {
  color: var(--bad);
  font-size: 0.8125rem;
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.check input {
  flex: none;
  width: 22px;
  height: 22px;
}

@media print {
  body {
    background: none;
  }
  .page {
    max-width: none;
    padding: 0;
  }
  .card {
    border: 1px solid var(--hairline);
    box-shadow: none;
  }
  .hero {
    padding: 0;
    background: none;
    color: var(--ink);
  }
  .button {
    display: none;
  }
}
