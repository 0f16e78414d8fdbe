export function useSendToToolOption() {
  return null;
}
