import { createStore } from 'zustand/vanilla';

export const panelVisibility = createStore(() => ({ isOpen: false }));

export function openControlPanel() {
  panelVisibility.setState({ isOpen: true });
}

export function closeControlPanel() {
  panelVisibility.setState({ isOpen: false });
}
