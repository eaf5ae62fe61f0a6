name: Zone list

on:
  schedule:
    - cron: '23 4 * * *'
  workflow_dispatch:

permissions:
  actions: write
  contents: write
  pull-requests: write

concurrency: zone-list

defaults:
  run:
    shell: bash

jobs:
  import:
    name: Follow the agency's map
    runs-on: ubuntu-latest
    timeout-minutes: 15
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: ./.github/actions/install

      - name: Import
        # Indented, so that names from the map stay plain text in Markdown.
        run: |
          npm run -s zones:import -- --renew --verbose 2>&1 |
            sed 's/^/    /' | tee "$RUNNER_TEMP/report.md" "$GITHUB_STEP_SUMMARY"

      - name: Publish a new date, or propose the differences
        env:
          GH_TOKEN: ${{ github.token }}
          BRANCH: zone-list
        # A push with this token starts no workflow, so the next one is started by name.
        run: |
          gh auth setup-git
          git config user.name 'github-actions[bot]'
          git config user.email '41898282+github-actions[bot]@users.noreply.github.com'
          request=$(gh pr list --head "$BRANCH" --json number,isCrossRepository \
            --jq '.[] | select(.isCrossRepository | not) | .number')
          close_request() {
            [ -z "$request" ] || gh pr close "$request" --comment 'The map now agrees with the list.'
          }

          if git diff --quiet data; then
            close_request
            exit
          elif [ -n "$(git diff -I '^  "(version|dataDate)":' data)" ]; then
            git commit -m 'Update the zone list' -m "$(cat "$RUNNER_TEMP/report.md")" data assets
          else
            git commit -m "Renew the zone list's date" -m "The agency's map confirms it." data assets
            # A protected branch refuses this, and gets a pull request instead.
            if git push origin "HEAD:$GITHUB_REF_NAME"; then
              gh workflow run pages.yml --ref "$GITHUB_REF_NAME"
              close_request
              exit
            fi
          fi

          git push --force origin "HEAD:refs/heads/$BRANCH"
          title=$(git log -1 --format=%s)
          body="Compare this report with [the agency's table](https://www.bgtoll.bg/vaprosi-i-otgovori/sredna-skorost/wim). Merging publishes the list.

          $(cat "$RUNNER_TEMP/report.md")"
          if [ -n "$request" ]; then
            gh pr edit "$request" --title "$title" --body "$body"
          else
            gh pr create --base "$GITHUB_REF_NAME" --head "$BRANCH" --title "$title" --body "$body"
          fi
          gh workflow run ci.yml --ref "$BRANCH"
