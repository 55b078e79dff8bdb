.act h2 {
  font-size: 1.25rem;
}
.act section {
  display: grid;
  gap: 10px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
  break-inside: avoid;
}
.act header {
  break-after: avoid;
}
.act h3 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}
.act h3 .pill {
  font-family: Poppins, system-ui, sans-serif;
  font-size: 0.75rem;
}

.cues {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 6px 16px;
  align-items: baseline;
}
.cues dt {
  color: var(--primary);
  font-family: var(--heading);
  font-weight: 700;
}

.plot {
  display: block;
  max-height: 420px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
}

.guests {
  padding: 0;
  columns: 200px;
  column-gap: 32px;
}
.guests li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 4px;
  break-inside: avoid;
}
.guests strong {
  color: var(--primary);
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  object-fit: cover;
}

@media print {
  body {
    font-size: 10pt;
  }
  .pill {
    border: 1px solid;
  }
  .plot {
    max-height: 75mm;
  }
  /* A box for the door to tick. */
  .guests li::before {
    content: '';
    width: 12px;
    height: 12px;
    border: 1px solid var(--outline);
    border-radius: 3px;
  }
  .photos {
    grid-template-columns: repeat(6, 1fr);
  }
}
