/* The booking form and the event calendar, which fill a frame of any width. */

.embedded .page {
  max-width: 1040px;
  padding-inline: clamp(8px, 4vw, 16px);
}
h1 {
  font-size: clamp(1.25rem, 5vw, 1.625rem);
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
@media (min-width: 700px) {
  .columns {
    grid-template-columns: 360px minmax(0, 1fr);
  }
}

.calendar {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  min-width: 0;
  padding: 8px 8px 14px;
  border: 0;
  text-align: center;
}
.calendar p:empty {
  position: absolute;
}
/* Without the script, the months scroll sideways. */
.months {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.month {
  display: grid;
  flex: 0 0 100%;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  align-content: start;
  scroll-snap-align: start;
}
.month h2 {
  grid-column: 1 / -1;
  line-height: 44px;
}
.turn {
  position: absolute;
  top: 8px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  cursor: pointer;
}
.turn::before {
  content: '';
  width: 9px;
  height: 9px;
  border: solid var(--primary);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}
.turn.back {
  left: 8px;
  scale: -1 1;
}
.turn.on {
  right: 8px;
}
.turn:disabled {
  opacity: 0.3;
  cursor: default;
}

.day {
  position: relative;
  display: grid;
  place-items: center;
  height: 44px;
  padding: 0;
  border: 2px solid var(--card);
  border-radius: 14px;
  outline-offset: -2px;
  font: inherit;
  font-weight: 500;
  text-decoration: none;
}
.day input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.day:has(:focus-visible) {
  outline: 2px solid var(--ink);
}
label.day:hover {
  background: var(--accent);
}
.day.booked,
label.day:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}
.day.barred {
  background: color-mix(in srgb, var(--hairline) 40%, var(--card));
  color: var(--muted);
}
.day.closed {
  text-decoration: line-through;
}
.picked {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
}

.event {
  flex-wrap: wrap;
}
.event .grow {
  flex-basis: 84px;
}
.event .button {
  width: auto;
  min-height: 44px;
  margin-left: auto;
  padding-inline: 16px;
  border-radius: 40px;
}
.event:target h3 {
  color: var(--primary);
}
.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 52px;
  height: 52px;
  border-radius: 12px;
  background: var(--brand);
  color: #fff;
  font-size: 0.75rem;
  line-height: 1.2;
  text-align: center;
}
.date-tile strong {
  font-size: 1.25rem;
  line-height: 1.1;
}
.nothing-on {
  gap: 10px;
  text-align: center;
}
