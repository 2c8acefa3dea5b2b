#!/usr/bin/env bash
# Writes the database at DATABASE_URL and MEDIA_DIRECTORY to a new directory under the first
# argument, prints its path, and removes backups older than BACKUP_RETENTION_DAYS.
set -euo pipefail
umask 077

backup_root=${1:?usage: backup.sh BACKUP_ROOT}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"
backup_directory="$backup_root/tilia-$(date -u +%Y%m%dT%H%M%SZ)"

mkdir -p "$backup_directory.partial"
trap 'rm -rf "$backup_directory.partial"' EXIT

# The database first: a file is written before the row that names it, so none is missing.
pg_dump --format=custom --file="$backup_directory.partial/database.dump" "$DATABASE_URL"
# Exit status 1 means that an upload changed the directory while tar was reading it.
tar --create --file="$backup_directory.partial/media.tar" --directory="$MEDIA_DIRECTORY" . || [ $? -eq 1 ]
mv "$backup_directory.partial" "$backup_directory"

find "$backup_root" -mindepth 1 -maxdepth 1 -name 'tilia-*Z' -mtime "+${BACKUP_RETENTION_DAYS:-30}" -exec rm -r {} +
echo "$backup_directory"
