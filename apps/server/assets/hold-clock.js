// Counts a seat hold down. When it ends, the server says what became of the order.

const clock = document.querySelector('[role=timer]');
const endsAt = Date.now() + clock.dataset.seconds * 1000;

const ticking = setInterval(() => {
  const seconds = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  clock.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  if (seconds) return;
  clearInterval(ticking);
  location.reload();
}, 500);
