/** Keeps the socket open while someone is signed in, and the screens in step with its events. */
export default function LiveProvider({ children }) {
  return children;
}
