#!/bin/sh
# Xcode build phase: checks the build settings and applies them to the built app's Info.plist.
set -eu

if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
else
  case "${EXPO_PUBLIC_API_URL:-}" in
    https://*) ;;
    *)
      echo "error: EXPO_PUBLIC_API_URL must start with https://, got '${EXPO_PUBLIC_API_URL:-}'" >&2
      exit 1
      ;;
  esac
fi

if [ -n "${EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:-}" ]; then
  # Google redirects to the client ID with its components in reverse order.
  scheme="com.googleusercontent.apps.${EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID%%.*}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$scheme\"]}]" "$info_plist"
fi
