/* global document, navigator, window */

const TOAST_DURATION_MS = 2500;

const formulaElement = document.getElementById('formula');
const statusElement = document.getElementById('copy-status');
let toastTimer;

function showToast(text) {
  statusElement.textContent = text;
  window.clearTimeout(toastTimer);
  toastTimer = window.setTimeout(() => statusElement.replaceChildren(), TOAST_DURATION_MS);
}

async function copyFormula() {
  try {
    await navigator.clipboard.writeText(formulaElement.textContent);
    showToast(statusElement.dataset.copied);
  } catch {
    // Browsers inside other apps often deny clipboard access.
    window.getSelection().selectAllChildren(formulaElement);
    showToast(statusElement.dataset.selected);
  }
}

document.getElementById('copy').addEventListener('click', copyFormula);
