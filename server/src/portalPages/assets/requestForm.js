// Enhances the request form, which also works without this script: photos are previewed, resized and kept after an error.
const JPEG_QUALITY = 0.82;

const form = document.getElementById('request-form');
const submitButton = form.querySelector('[type=submit]');
const maxPhotoCount = Number(form.dataset.maxPhotoCount);
const maxEdgePixels = Number(form.dataset.maxEdgePixels);

const photoField = document.getElementById('photo-field');
photoField.replaceChildren(cloneTemplate('photo-picker'));
const countLabel = photoField.querySelector('[data-text]');
const addTile = photoField.querySelector('.add-photo');
const fileInput = addTile.querySelector('input');

const photosByTile = new Map();
let resizeQueue = Promise.resolve();

function cloneTemplate(name) {
  return document.importNode(document.getElementById(`${name}-template`).content, true);
}

function clearAlert() {
  form.querySelector('[role=alert]')?.remove();
}

function focusFirstError() {
  form.querySelector('[aria-invalid], [role=alert]').focus();
}

function showAlert(templateName) {
  clearAlert();
  document.getElementById('request-fields').append(cloneTemplate(templateName));
  focusFirstError();
}

function updatePhotoCount() {
  countLabel.textContent = countLabel.dataset.text.replace('#', photosByTile.size);
  addTile.hidden = photosByTile.size >= maxPhotoCount;
}

async function resizePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}

function addPhotoTile(photo) {
  const tile = cloneTemplate('photo').firstElementChild;
  const previewUrl = URL.createObjectURL(photo);
  tile.querySelector('img').src = previewUrl;
  tile.querySelector('button').addEventListener('click', () => {
    URL.revokeObjectURL(previewUrl);
    photosByTile.delete(tile);
    tile.remove();
    updatePhotoCount();
  });
  addTile.before(tile);
  photosByTile.set(tile, photo);
  updatePhotoCount();
}

async function appendPhotos(files) {
  for (const file of files) {
    if (photosByTile.size >= maxPhotoCount) {
      showAlert('too-many-photos');
      return;
    }
    try {
      addPhotoTile(await resizePhoto(file));
    } catch {
      showAlert('corrupt-file');
    }
  }
}

async function sendForm() {
  await resizeQueue;
  const body = new FormData(form);
  for (const photo of photosByTile.values()) body.append('photos', photo, 'photo.jpg');
  const response = await fetch(form.action, { method: 'POST', body });
  if (response.redirected) {
    location.assign(response.url);
    return;
  }

  const responseDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  const fieldsWithErrors = responseDocument.getElementById('request-fields');
  if (!fieldsWithErrors) throw new Error(`The response with status ${response.status} has no request form`);
  document.getElementById('request-fields').replaceWith(fieldsWithErrors);
  focusFirstError();
}

fileInput.addEventListener('change', () => {
  const files = [...fileInput.files];
  fileInput.value = '';
  clearAlert();
  resizeQueue = resizeQueue.then(() => appendPhotos(files));
});

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const idleText = submitButton.textContent;
  Object.assign(submitButton, { disabled: true, textContent: submitButton.dataset.busyText });
  await sendForm().catch(() => showAlert('unreachable'));
  Object.assign(submitButton, { disabled: false, textContent: idleText });
});

updatePhotoCount();
