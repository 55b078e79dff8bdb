/* The ticket page, checkout and the buyer's order. */

.page > h2 {
  margin-top: 8px;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.amount {
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
.centered {
  text-align: center;
  text-wrap: balance;
}
.aside {
  margin: -12px;
  padding: 12px;
  font: 700 0.9375rem var(--heading);
  text-decoration: none;
}
.hero > p {
  color: #f1eaff;
  font-size: 0.875rem;
}

.poster {
  overflow: hidden;
  border-radius: 20px;
}
.poster img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  object-position: 50% 35%;
  background: var(--accent);
}
.poster .hero {
  border-radius: 0;
}
.poster h1 {
  font-size: clamp(1.625rem, 7.5vw, 2.25rem);
}
.poster .support {
  font: 700 1.0625rem var(--heading);
}
.pill.price {
  justify-self: start;
  margin-top: 8px;
  padding: 6px 14px;
  background: #fff;
  color: #370382;
}

.resume {
  display: flex;
  align-items: center;
  gap: 12px;
  background: var(--accent);
  text-decoration: none;
}
.resume strong {
  white-space: nowrap;
}
.closed {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 28px;
  text-align: center;
}
.closed :is(.button, .notice) {
  margin-top: 8px;
}

#tickets {
  scroll-margin-top: 80px;
}
#tickets select {
  appearance: none;
  background: var(--card) right 14px center / 16px no-repeat
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m3 6 5 5 5-5' fill='none' stroke='%238a8f9c' stroke-width='2' stroke-linecap='round'/%3E%3C/svg%3E");
}
.tiers {
  display: grid;
  gap: 10px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.tiers legend {
  margin-bottom: 12px;
  padding: 0;
}
.tier {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 2px 10px;
  padding: 14px 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  cursor: pointer;
}
.tier input {
  width: 20px;
  height: 20px;
}
.tier .spread {
  flex-wrap: wrap;
  gap: 2px 8px;
}
.tier .amount {
  color: var(--primary);
  font-size: 1.0625rem;
}
.tier .caption {
  grid-column: 2;
}
.tier .scarce {
  color: var(--waiting);
  font-weight: 500;
}
.tier:has(:checked) {
  border-color: var(--primary);
  background: var(--tint);
}
.tier:has(:disabled),
.tier:has(:disabled) * {
  color: var(--muted);
  cursor: default;
}

.receipt {
  display: grid;
  gap: 8px;
}
.total {
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
  font-size: 1.125rem;
}
.receipt .total {
  margin-top: 4px;
}

.act {
  display: grid;
  gap: 10px;
}
.act h3 {
  font-size: 1.0625rem;
}
.photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(30%, 1fr));
  gap: 8px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 10px;
  object-fit: cover;
  background: var(--tint);
}

/* A paper ticket: each half has two notches cut out where they meet. */
.ticket {
  filter: drop-shadow(0 0 8px rgb(0 0 0 / 10%));
}
.ticket > * {
  mask:
    radial-gradient(circle at 0 var(--seam), #0000 12px, #000 12.5px),
    radial-gradient(circle at 100% var(--seam), #0000 12px, #000 12.5px);
  mask-composite: intersect;
}
.ticket .hero {
  --seam: 100%;
  border-radius: 20px 20px 0 0;
}
.stub {
  --seam: 0%;
  display: grid;
  gap: 8px;
  padding: 24px 20px;
  border-radius: 0 0 20px 20px;
  background: var(--card);
  text-align: center;
}
.stub .pill {
  border-radius: 14px;
}
.stub .code {
  margin: -6px -0.16em 2px 0;
  color: var(--primary);
  font: 700 clamp(1.75rem, 10vw, 2.75rem) / 1.1 var(--heading);
  letter-spacing: 0.16em;
}

.levels {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  margin-bottom: 4px;
}
.levels i {
  width: 8px;
  height: 60%;
  border-radius: 4px;
  background: var(--primary);
}
.levels i:nth-child(2) {
  height: 100%;
  --lead: -0.3s;
}
.levels i:nth-child(3) {
  --lead: -0.6s;
}
@media (prefers-reduced-motion: no-preference) {
  .levels i {
    animation: level 0.6s var(--lead, 0s) ease-in-out infinite alternate;
  }
}
@keyframes level {
  to {
    scale: 1 0.45;
  }
}

@media print {
  .hero > p {
    color: inherit;
  }
}
