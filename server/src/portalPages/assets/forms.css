.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled,
.result:active {
  opacity: 0.65;
}

.button.outlined,
.button.text {
  background: none;
  color: var(--primary);
}

.button.text {
  border: 0;
}

fieldset {
  padding: 0;
  border: 0;
}

.field {
  position: relative;
  margin-top: 8px;
}

.field label {
  position: absolute;
  top: -0.75em;
  left: 10px;
  padding: 0 4px;
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.field :is(input, textarea) {
  display: block;
  width: 100%;
  padding: 13px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  resize: vertical;
}

.field :focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field :is(input, textarea)[aria-invalid] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}

.field-error,
.field:has([aria-invalid]) label {
  color: var(--danger);
}

.field-error {
  padding: 4px 14px 0;
  font-size: 0.8125rem;
}

input[type='file'] {
  max-width: 100%;
  font: inherit;
}

::file-selector-button {
  min-height: 48px;
  margin-right: 12px;
  padding: 0 16px;
  border: 1px dashed var(--outline);
  border-radius: 8px;
  background: none;
  color: var(--primary);
  font: inherit;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.photo,
.add-photo {
  position: relative;
  aspect-ratio: 1;
  border-radius: 8px;
}

.photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.photo button {
  position: absolute;
  right: 0;
  width: 48px;
  height: 48px;
  padding: 9px;
  border: 0;
  border-radius: 50%;
  background: var(--toolbar) content-box;
  color: var(--on-toolbar);
  font-size: 1.25rem;
}

.add-photo:not([hidden]) {
  display: grid;
  place-content: center;
  border: 1px dashed var(--outline);
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}

.add-photo::before {
  content: '+';
  font-size: 2rem;
  line-height: 1;
}

.add-photo input,
.star-options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

label:has(:focus-visible) {
  outline: 2px solid var(--primary);
}

.star-options {
  display: flex;
}

.star-options label {
  position: relative;
  width: 48px;
  color: var(--star);
  font-size: 2.25rem;
  line-height: 48px;
  text-align: center;
}

.star-options label::before {
  content: '☆';
}

.star-options label:has(:checked, ~ label :checked)::before {
  content: '★';
}
