import { scaleUtc } from 'd3-scale';
import { useFormik } from 'formik';

import { AccountEditorScreen } from '../accounts/AccountEditorScreen';
import { KindScreen } from '../accounts/KindScreen';
import { SnapshotSheet } from '../snapshot/SnapshotSheet';

/** Metro runs a module when it is first named, so naming these is all that it takes. */
const HEAVY = [
  () => useFormik,
  () => scaleUtc,
  () => AccountEditorScreen,
  () => SnapshotSheet,
  () => KindScreen,
];

const FIRST_MS = 400;
const BETWEEN_MS = 50;

/** Runs the slowest modules one by one after launch, so that no tap waits for them. Gives a way to stop. */
export function warmUp(): () => void {
  const timers = HEAVY.map((name, index) => setTimeout(name, FIRST_MS + index * BETWEEN_MS));
  return () => timers.forEach(clearTimeout);
}
