import Ionicons from '@expo/vector-icons/Ionicons';

/** Draws the status bar and the home indicator, to show when content runs under them. */
export function SystemBars() {
  return (
    <div aria-hidden>
      <div className="status-bar">
        <Ionicons name="cellular" size={15} color="white" />
        <Ionicons name="wifi" size={17} color="white" />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
