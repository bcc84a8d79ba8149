import { FAILURE_MODES, type FailureMode, type FakeBackend } from './createFakeBackend';

/** Adds a menu to the top of the page that selects how the fake backend fails. */
export function addFailureSwitch({ setFailureMode }: FakeBackend): void {
  const menu = document.createElement('select');
  menu.className = 'failure-switch';
  menu.ariaLabel = 'Failure mode';
  menu.append(...FAILURE_MODES.map((mode) => new Option(`Failure: ${mode}`, mode)));
  menu.addEventListener('change', () => setFailureMode(menu.value as FailureMode));
  document.body.append(menu);
}
