#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. Debug builds load from Metro instead.
set -e

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi
export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$REACT_NATIVE_PATH/../expo/bin/cli"
export BUNDLE_COMMAND=export:embed

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
