#!/usr/bin/env bash
# Restores a directory made by backup.sh into the empty database at DATABASE_URL and into
# MEDIA_DIRECTORY.
set -euo pipefail

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"

table_count=$(psql --no-psqlrc --tuples-only --no-align \
  --command="SELECT count(*) FROM pg_tables WHERE schemaname = 'public'" "$DATABASE_URL")
if [ "$table_count" != 0 ]; then
  echo "DATABASE_URL must name an empty database, but it has $table_count tables." >&2
  exit 1
fi

mkdir -p "$MEDIA_DIRECTORY"
tar --extract --file="$backup_directory/media.tar" --directory="$MEDIA_DIRECTORY"
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
