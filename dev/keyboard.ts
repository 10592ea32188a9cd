import { clamp } from '../src/utils/clamp';
import { queryVisibleElements } from './appDom';

const BUTTON_NAMES: Record<string, string> = { Enter: 'OK', Backspace: 'Delete digit' };
const SLIDER_STEPS: Record<string, number> = { ArrowLeft: -5, ArrowRight: 5, Home: -100, End: 100 };
const SLIDER_THUMB_WIDTH = 24;

/** Turns key presses into taps on the PIN keypad, switches, options and the volume slider. */
export function connectKeyboard(): void {
  let lastKey = '';
  window.addEventListener(
    'keydown',
    event => {
      // After Tab, Enter belongs to the control that has just received the focus.
      const isFocusActivation = event.key === 'Enter' && lastKey === 'Tab';
      const isTextInput = event.target instanceof HTMLInputElement && event.target.type === 'text';
      lastKey = event.key;
      if (isFocusActivation || isTextInput || event.ctrlKey || event.metaKey || event.altKey) {
        return;
      }
      if (
        tapKeypadButton(event.key) ||
        tapFocusedToggle(event.key) ||
        tapFocusedSlider(event.key)
      ) {
        event.preventDefault();
        event.stopPropagation();
      }
    },
    { capture: true },
  );
  window.addEventListener('focusin', redirectFocusToDialog);
}

/** The controls under an open dialog are aria-hidden, which does not take them out of the tab order. */
function redirectFocusToDialog(): void {
  if (document.activeElement?.closest('.phone-screen [aria-hidden="true"]')) {
    queryVisibleElements('[role="dialog"] [tabindex="0"]').at(0)?.focus();
  }
}

function tapFocusedToggle(key: string): boolean {
  const toggle = queryVisibleElements('[aria-checked]:focus').at(0);
  if (!toggle || key !== ' ') {
    return false;
  }
  toggle.click();
  return true;
}

function tapKeypadButton(key: string): boolean {
  const name = /^\d$/.test(key) ? key : BUTTON_NAMES[key];
  const button = queryVisibleElements('button').find(
    element => (element.ariaLabel ?? element.textContent) === name,
  );
  if (button) {
    const { left, width } = button.getBoundingClientRect();
    tapElement(button, left + width / 2);
  }
  return button !== undefined;
}

function tapFocusedSlider(key: string): boolean {
  const slider = queryVisibleElements('[role="slider"]:focus').at(0);
  if (!slider || !(key in SLIDER_STEPS)) {
    return false;
  }
  const { left, width } = slider.getBoundingClientRect();
  const fraction = clamp(Number(slider.ariaValueNow) + SLIDER_STEPS[key], 0, 100) / 100;
  const clientX = left + SLIDER_THUMB_WIDTH / 2 + fraction * (width - SLIDER_THUMB_WIDTH);
  tapElement(slider, clientX);
  return true;
}

/** Gesture handlers listen for pointer events, and a Pressable for the click. */
function tapElement(element: HTMLElement, clientX: number): void {
  const { top, height } = element.getBoundingClientRect();
  const pointer = { pointerId: 1, pointerType: 'mouse', clientX, clientY: top + height / 2 };
  element.dispatchEvent(new PointerEvent('pointerdown', { ...pointer, bubbles: true, buttons: 1 }));
  element.dispatchEvent(new PointerEvent('pointerup', { ...pointer, bubbles: true }));
  element.click();
}
