name: Zone list

on:
  schedule:
    - cron: '23 4 * * 1'
  workflow_dispatch:

permissions:
  contents: read

jobs:
  check:
    name: Compare with the agency's map
    runs-on: ubuntu-latest
    timeout-minutes: 15
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci --ignore-scripts
      - name: Check
        shell: bash
        run: |
          report="$RUNNER_TEMP/report.txt"
          status=0
          npm run -s zones:check -- --verbose 2>&1 | tee "$report" || status=$?
          case $status in
            0) verdict="The zone list agrees with the agency's map" ;;
            1) verdict="The agency's map has changed: see docs/zone-data.md" ;;
            *) verdict="The agency's map could not be checked" ;;
          esac
          # Indented, so that names from the map stay plain text.
          { printf '## %s\n\n' "$verdict"; sed 's/^/    /' "$report"; } >> "$GITHUB_STEP_SUMMARY"
          if [ "$status" -ne 0 ]; then echo "::error::$verdict"; fi
          exit "$status"
