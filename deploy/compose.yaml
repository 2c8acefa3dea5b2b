name: tilia

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-database-url: &database-url
  DATABASE_URL: postgresql://tilia:${POSTGRES_PASSWORD:?}@postgres/tilia

x-server-environment: &server-environment
  <<: *database-url
  PUBLIC_BASE_URL: https://${DOMAIN:?}

x-server: &server
  <<: *service
  build: { context: .., dockerfile: deploy/Dockerfile, target: server }
  env_file: .env
  environment: *server-environment
  volumes: [media:/srv/media]
  depends_on:
    migrate: { condition: service_completed_successfully }

services:
  postgres:
    <<: *service
    # Debian's build, which has the ICU collation that sorts Czech.
    image: postgres:17
    command: -c max_connections=200
    shm_size: 256mb
    environment:
      POSTGRES_USER: tilia
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tilia
      interval: 5s
      retries: 12

  migrate:
    <<: *server
    restart: 'no'
    command: migrate
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    # The client address is trusted only from Caddy's fixed address.
    command: serve --host 0.0.0.0 --workers ${API_WORKERS:-2} --trusted-proxy 172.30.0.2
    environment:
      <<: *server-environment
      PROMETHEUS_MULTIPROC_DIR: /run/metrics
    tmpfs: ['/run/metrics:mode=1777']
    ulimits: { nofile: 65536 }
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/health/ready')"
      interval: 30s

  worker:
    <<: *server
    command: worker

  web:
    <<: *service
    build: { context: .., dockerfile: deploy/Dockerfile, target: web }
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443', '443:443/udp']
    ulimits: { nofile: 65536 }
    volumes: [certificates:/data]
    networks:
      default: { ipv4_address: 172.30.0.2 }

  # Runs backup.sh and restore.sh: docker compose run --rm backup
  backup:
    profiles: [tools]
    image: postgres:17
    command: /scripts/backup.sh /backups
    environment:
      <<: *database-url
      MEDIA_DIRECTORY: /srv/media
    volumes:
      - media:/srv/media
      - ./backups:/backups
      - ./backup.sh:/scripts/backup.sh:ro
      - ./restore.sh:/scripts/restore.sh:ro
    depends_on:
      postgres: { condition: service_healthy }

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.0.0/24, ip_range: 172.30.0.128/25 }]

volumes:
  certificates:
  database:
  media:
