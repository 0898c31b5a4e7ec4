#!/bin/sh
# Fills in the files under templates/ with a site's settings, and writes them to its CONFIG_FOLDER.
# Usage: configure-site.sh SITE_ENV_FILE
set -eu
here=$(dirname "$0")
set -a
. "$(realpath "$1")"
set +a

names=$(sed -n 's/^\([A-Z_]*\)=.*/\1/p' "$here/site.env.example")
for name in $names; do
  [ -n "$(printenv "$name")" ] || { echo "$name: missing in $1" >&2; exit 1; }
done

install -d -m 755 "$CONFIG_FOLDER" "$DATA_FOLDER"
for template in "$here"/templates/*; do
  # Secrets are only in the .env files, which systemd reads as root.
  case $template in *.env) mode=600 ;; *.sh) mode=755 ;; *) mode=644 ;; esac
  target=$CONFIG_FOLDER/$(basename "$template")
  install -m $mode /dev/null "$target"
  envsubst "$(printf '$%s ' $names)" < "$template" > "$target"
done
