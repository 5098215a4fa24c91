import { browserClock } from '../device/clock';

async function advanceClock(dayCount: number) {
  await fetch(`advance-clock/${dayCount}`, { method: 'POST' });
  location.reload();
}

export function ClockControls() {
  return (
    <p className="clock">
      {browserClock.now().toDateString()}
      <button onClick={() => advanceClock(1)}>+1 day</button>
      <button onClick={() => advanceClock(7)}>+1 week</button>
    </p>
  );
}
