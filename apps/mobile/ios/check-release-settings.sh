#!/bin/sh
# An Xcode build phase. react-native-config builds even when its .env file is missing.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

if ! grep -Eqs "^API_URL *= *[\"']?https://[^/\"' ]" "$SRCROOT/../.env.production"; then
  echo "error: API_URL must be an https:// URL in .env.production" >&2
  exit 1
fi
