.page {
  max-width: 520px;
}
.heading,
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.facts .pill {
  max-width: 100%;
  border-radius: 14px;
}
.hero .facts {
  margin-top: 8px;
}
.hero .pill {
  background: rgb(255 255 255 / 14%);
  color: #fff;
}
.centered {
  text-align: center;
}
.button.danger {
  background: var(--bad-soft);
  color: var(--bad);
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 28px;
  text-align: center;
}
.outcome h2 {
  margin-top: 8px;
  font-size: 1.25rem;
}
.outcome .facts {
  justify-content: center;
}
.outcome .button {
  margin-top: 8px;
}

/* The performer's number, in the mark's doorway. */
.place {
  min-width: 96px;
  padding: 30px 12px 18px;
  border: solid var(--accent);
  border-width: 8px 8px 0;
  border-radius: 64px 64px 0 0;
  background: var(--brand);
  color: #fff;
  font: 700 2.75rem/1 var(--heading);
}
