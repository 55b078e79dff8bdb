// The form works without this. It adds month turning, the list of picked dates, and the reason behind a barred one.

const calendar = document.querySelector('.calendar');
const months = [...calendar.querySelectorAll('.month')];
const [back, on] = calendar.querySelectorAll('.turn');
const picked = () => [...calendar.querySelectorAll(':checked')];
let shown = 0;

function turnTo(index) {
  shown = index;
  for (const month of months) month.hidden = month !== months[shown];
  Object.assign(back, { hidden: false, disabled: shown === 0 });
  Object.assign(on, { hidden: false, disabled: shown === months.length - 1 });
}

function explain(reason) {
  calendar.querySelector('.error').textContent = reason;
}

function listPicked() {
  const pill = ({ dataset }) =>
    Object.assign(document.createElement('span'), { className: 'pill', textContent: dataset.brief });
  calendar.querySelector('.picked').replaceChildren(...picked().map(pill));
}

back.addEventListener('click', () => turnTo(shown - 1));
on.addEventListener('click', () => turnTo(shown + 1));

calendar.addEventListener('click', ({ target }) => {
  if (target.matches('.barred')) explain(target.title);
});

calendar.addEventListener('change', ({ target }) => {
  const tooMany = picked().length > Number(calendar.dataset.most);
  if (tooMany) target.checked = false;
  explain(tooMany ? calendar.dataset.tooMany : '');
  listPicked();
});

turnTo(Math.max(0, months.indexOf(picked()[0]?.closest('.month'))));
listPicked();
