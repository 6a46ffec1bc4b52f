export function assertInvariant(isTrue, invariantName, details) {
  if (!isTrue) throw new Error(`Invariant "${invariantName}" failed: ${JSON.stringify(details)}`);
}
