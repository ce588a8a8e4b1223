#!/bin/bash
# react-native-config builds without a setting, and the app would only fail in a user's hands.
# Xcode runs this with the settings of Config.xcconfig in its environment.

[[ "$CONFIGURATION" == Debug ]] && exit 0

status=0

refuse() {
  echo "error: $1 See docs/native-builds.md." >&2
  status=1
}

required=(
  API_URL
  SUPPORT_CONTACT
  GOOGLE_MAPS_IOS_KEY
  GOOGLE_WEB_CLIENT_ID
  GOOGLE_IOS_CLIENT_ID
  GOOGLE_IOS_URL_SCHEME
  APPLE_TEAM_ID
)

for name in "${required[@]}"; do
  value=$(printenv "$name")
  if [[ -z "$value" ]]; then
    refuse "$name is missing from .env. If you have just added it, build again."
  elif ! grep -qF -- "$value" "$SRCROOT/../.env"; then
    refuse "$name has changed in .env since Xcode read it. Build again."
  fi
done

https_address='^https://[^ ]*[^/ ]$'
if [[ -n "$API_URL" && ! "$API_URL" =~ $https_address ]]; then
  refuse "API_URL must start with https:// and have no space or final slash."
fi

# Google Sign-In crashes when the scheme is not that of its client.
scheme="com.googleusercontent.apps.${GOOGLE_IOS_CLIENT_ID%.apps.googleusercontent.com}"
if [[ -n "$GOOGLE_IOS_CLIENT_ID" && "$GOOGLE_IOS_URL_SCHEME" != "$scheme" ]]; then
  refuse "GOOGLE_IOS_URL_SCHEME must be $scheme."
fi

exit $status
