import subprocess
import sys
import zipfile

from tests.processes import SERVER_DIRECTORY


def run_python(*arguments, **options):
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, **options)


def test_missing_settings_are_named():
    result = run_python("-m", "tilia", "serve", env={"MAIL_FROM": "office@lindenhill.example"})

    assert result.stderr == (
        "Missing or invalid environment variables: DATABASE_URL (Field required),"
        " MEDIA_DIRECTORY (Field required), PUBLIC_BASE_URL (Field required),"
        " SMTP_URL (Field required)\n"
    )


def test_wheel_contains_every_file_of_the_package(tmp_path):
    run_python("-m", "hatchling", "build", "--target=wheel", f"--directory={tmp_path}", check=True)

    [wheel_file] = tmp_path.iterdir()
    package_files = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in SERVER_DIRECTORY.glob("tilia/**/*.*")
        if path.suffix != ".pyc"
    }
    assert package_files <= set(zipfile.ZipFile(wheel_file).namelist())
