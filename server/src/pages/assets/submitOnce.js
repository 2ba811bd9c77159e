/* global document, window */

// A double click would replace the code just sent, or report the code just consumed as wrong.
const form = document.querySelector('form');
const submitButton = form.querySelector('button');

form.addEventListener('submit', () => {
  submitButton.disabled = true;
});

// The back button restores the page as it was left.
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
