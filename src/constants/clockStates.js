export const CLOCK_STATE_TONES = { working: 'success', on_break: 'warning', clocked_out: 'neutral' };
