// A phone's numeric keypad has no space or slash, so the form inserts them.
const FORMATTERS = {
  cardNumber: (digits) => digits.slice(0, 19).replace(/(\d{4})(?=\d)/g, '$1 '),
  expiry: (digits) =>
    digits
      .replace(/^[2-9]/, '0$&')
      .replace(/^(\d\d)20(\d\d)$/, '$1$2')
      .slice(0, 6)
      .replace(/^(\d\d)(?=\d)/, '$1/'),
  cvc: (digits) => digits.slice(0, 4),
};

const form = document.querySelector('form');

form.addEventListener('input', ({ target: input }) => {
  // Rewriting the value moves the caret to the end, so an edit in the middle is left alone.
  if (input.selectionStart === input.value.length) {
    const digits = input.value.replace(/^1\//, '01').replace(/\D/g, '');
    input.value = FORMATTERS[input.name](digits);
  }
  input.setAttribute('aria-invalid', 'false');
  document.getElementById(`${input.name}-error`).textContent = '';
});

form.addEventListener('submit', () => {
  const button = form.querySelector('button');
  button.disabled = true;
  button.textContent = 'Saving…';
});
