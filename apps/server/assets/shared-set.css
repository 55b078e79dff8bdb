.page > h2 {
  margin: 8px 0 -4px;
}
.number {
  min-width: 20px;
  color: var(--muted);
}

/* A song's whole row leads to its chart. */
.rows .row {
  position: relative;
}
.rows a {
  color: inherit;
  text-decoration: none;
}
.rows a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.rows a:is(:hover, :active) {
  color: var(--primary);
}

article.card {
  padding-block: 8px;
  scroll-margin-top: 16px;
}
article h3 {
  font-size: 1.125rem;
}
.chart {
  padding-top: 14px;
  border-top: 1px solid var(--hairline);
  font-size: 1.0625rem;
}
.back {
  display: block;
  width: fit-content;
  margin-left: auto;
  padding-block: 14px;
  font: 700 0.8125rem/1.25 var(--heading);
  text-decoration: none;
}

@media print {
  .back {
    display: none;
  }
}
