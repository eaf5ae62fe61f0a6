name: Phone builds

on:
  push:
    branches: ['**']
  workflow_dispatch:
  workflow_call:
    inputs:
      map:
        description: The artifact that holds the full map. Without one, the base map serves.
        type: string
        required: true

permissions:
  contents: read

concurrency:
  group: phones-${{ github.ref }}
  cancel-in-progress: true

env:
  APP_ID: ${{ vars.APP_ID }}
  EXPO_NO_TELEMETRY: '1'

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - name: Make room for the C++ build
        run: sudo rm -rf /usr/share/dotnet /usr/local/.ghcup
      - uses: ./.github/actions/install
      - if: inputs.map
        uses: actions/download-artifact@v8
        with:
          name: ${{ inputs.map }}
          path: assets/map
      - run: npx expo prebuild --platform android --no-install
      # After prebuild, whose Gradle files are the cache's key.
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - name: Compile for phones, not emulators
        working-directory: android
        run: >-
          ./gradlew :app:assembleRelease --no-daemon
          -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
          '-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g'
      - run: mv android/app/build/outputs/apk/release/app-release.apk average-speed-tracker-test-build.apk
      - uses: actions/upload-artifact@v7
        with:
          name: android-test-build
          path: average-speed-tracker-test-build.apk
          if-no-files-found: error
          retention-days: 30

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: ./.github/actions/install
      - run: npx expo prebuild --platform ios --no-install
      - run: pod install
        working-directory: ios
      - name: Compile, unsigned
        working-directory: ios
        # Naming the shell turns on pipefail.
        shell: bash
        run: >-
          xcodebuild build -workspace AverageSpeedTracker.xcworkspace -scheme AverageSpeedTracker
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO 2>&1
          | tee "$RUNNER_TEMP/xcodebuild.log" | xcbeautify --renderer github-actions
      - if: failure()
        uses: actions/upload-artifact@v7
        with:
          name: xcodebuild-log
          path: ${{ runner.temp }}/xcodebuild.log
