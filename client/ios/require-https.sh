# An Xcode build phase: stops a release whose server address is missing or not HTTPS.
cd "$SRCROOT/.." || exit 1
settings="${ENVFILE:-.env}"

if [ "$CONFIGURATION" != Debug ] && ! grep -Eiqs "^(export +)?API_URL *= *[\"']?https://" "$settings"; then
  echo "error: A release needs an https:// address as API_URL in client/$settings." >&2
  exit 1
fi
