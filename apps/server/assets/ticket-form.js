// Keeps the total in step with the form. The server has worked out every figure.

const form = document.getElementById('tickets');
const total = document.getElementById('total');

function showTotal() {
  const totals = form.querySelector('[name=tierId]:checked')?.dataset.totals.split(' ');
  if (!totals) return;
  const { quantity } = form.elements;
  for (const option of quantity.options) option.disabled = option.index >= totals.length;
  quantity.selectedIndex = Math.min(quantity.selectedIndex, totals.length - 1);
  total.querySelector('.amount').textContent = totals[quantity.selectedIndex];
  total.hidden = false;
}

function setBusy(busy) {
  for (const button of form.querySelectorAll('button')) button.disabled = busy;
}

form.addEventListener('change', showTotal);
form.addEventListener('submit', () => setBusy(true));
addEventListener('pageshow', () => {
  setBusy(false);
  showTotal();
});
showTotal();
