from tests.support import get_item_values


async def test_list_departments_sorts_names_in_czech_order(client, create_department):
    for name in ("Chodníky", "Životní prostředí", "Hospodářství", "Doprava"):
        await create_department(name=name)

    response = await client.get("/api/v1/departments")

    expected_names = ["Doprava", "Hospodářství", "Chodníky", "Životní prostředí"]
    assert get_item_values(response, "name") == expected_names


async def test_list_departments_returns_contact_details(client, create_department):
    details = {
        "name": "Transport",
        "agenda": "Parking permits",
        "phone": "+420 255 000 140",
        "email": "transport@lindenhill.example",
        "room": "212",
        "hours": "Monday 8:00–18:00",
    }
    department = await create_department(**details)

    response = await client.get("/api/v1/departments")

    assert response.json()["items"] == [{"id": str(department.id), **details}]
