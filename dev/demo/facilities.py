from tilia.places.models import PlaceType

# Name, street, fraction of the street's length, hours, and notes (accessibility, or a description).
Facility = tuple[str, str, float, str | None, str | None]

DAYLIGHT = "Daily 8:00–20:00"
AFTER_SCHOOL = "Mon–Fri 15:00–20:00, weekends 9:00–20:00"
OFFICE_HOURS = "Mon and Wed 8:00–18:00, Tue and Thu 8:00–15:00"

FACILITIES_BY_TYPE: dict[PlaceType, list[Facility]] = {
    PlaceType.SPORT: [
        ("Linden Hill swimming pool", "Sportovní", 0.55, "Daily 6:00–21:30", "Pool hoist, lift"),
        ("Sokol hall", "Sokolská", 0.7, "Mon–Fri 14:00–21:00", "Three steps at the entrance"),
        ("Football ground", "U Hřiště", 0.4, DAYLIGHT, "Wheelchair spaces in the stand"),
        ("Tennis courts", "Sportovní", 0.2, "April to October 7:00–21:00", None),
        ("School athletics track", "Školní", 0.76, AFTER_SCHOOL, "Level entrance"),
        ("Riverside skate park", "Říční", 0.45, DAYLIGHT, None),
        ("Outdoor gym", "Na Vyhlídce", 0.3, "Open all day", "Two wheelchair machines"),
        ("Brewery climbing wall", "Pivovarská", 0.5, "Daily 10:00–22:00", None),
        ("Boathouse", "Rybářská", 0.8, "May to September 10:00–19:00", "Ramp to the jetty"),
        ("Basketball court", "Čapkova", 0.08, AFTER_SCHOOL, None),
        ("Pétanque lanes", "Poštovní", 0.45, "Open all day", "Firm gravel, benches"),
        ("Pump track", "Pod Hájem", 0.5, DAYLIGHT, None),
    ],
    PlaceType.PLAYGROUND: [
        ("Dragon playground", "Nádražní", 0.545, DAYLIGHT, "Rubber surface, nest swing"),
        ("Little Linden", "Lipová", 0.36, DAYLIGHT, "Fenced, for children under six"),
        ("Pirate ship", "Rybářská", 0.3, DAYLIGHT, "Sand surface"),
        ("Water playground", "Mlýnská", 0.62, "May to September 9:00–19:00", "Step-free"),
        ("Traffic playground", "Školní", 0.3, AFTER_SCHOOL, "Level asphalt"),
        ("Rope pyramid", "Kostelní", 0.12, DAYLIGHT, None),
        ("Orchard playground", "Jabloňová", 0.6, DAYLIGHT, "Wheelchair carousel"),
        ("Squirrel trail", "Lesní", 0.7, "Open all day", "Woodchip path"),
        ("Station playground", "Nádražní", 0.86, DAYLIGHT, None),
        ("Chestnut yard", "Kaštanová", 0.5, DAYLIGHT, "Fenced, shaded benches"),
        ("Ladybird playground", "Havlíčkova", 0.88, DAYLIGHT, "Raised sandpit"),
        ("Brickworks slides", "Cihlářská", 0.35, DAYLIGHT, None),
        ("Vineyard playground", "Vinohradská", 0.35, DAYLIGHT, "Steep approach"),
        ("Pond playground", "K Rybníku", 0.5, DAYLIGHT, None),
    ],
    PlaceType.BARRIER_FREE: [
        ("Town Hall", "náměstí Míru", 0.64, OFFICE_HOURS, "Ramp, lift, induction loop"),
        ("District library", "Radniční", 0.6, "Tue–Sat 9:00–19:00", "Lift, audiobooks"),
        ("Post office", "Poštovní", 0.2, "Mon–Fri 8:00–18:00", "Automatic door, low counter"),
        ("Health centre", "Bělohorská", 0.4, "Mon–Fri 7:00–19:00", "Two lifts, reserved parking"),
        ("Linden pharmacy", "Bělohorská", 0.4, "Mon–Sat 7:30–19:00", "Level entrance"),
        ("Dental surgery", "Bělohorská", 0.4, "Mon–Fri 8:00–16:00", "Second floor, by lift"),
        ("Railway station", "Nádražní", 0.97, "Daily 4:30–0:30", "Lifts, tactile paving"),
        ("Old Mill culture centre", "Mlýnská", 0.45, "Daily 10:00–22:00", "Step-free courtyard"),
        ("Seniors' club", "Husova", 0.7, "Mon–Fri 9:00–17:00", "Ramp, accessible toilet"),
        ("Public toilets", "náměstí Míru", 0.14, "Daily 6:00–22:00", "Euro key lock"),
        ("Hvězda cinema", "Ke Hvězdě", 0.25, "Daily from 15:00", "Audio description"),
        ("Market hall", "Řeznická", 0.3, "Tue–Sat 7:00–18:00", "Wide aisles"),
    ],
    PlaceType.WASTE_YARD: [
        ("Brickworks waste yard", "Chmelová", 0.5, "Mon–Sat 8:30–18:00", "Staff help to unload"),
        ("Polní waste yard", "Polní", 0.1, "Tue–Sat 9:00–17:00", "Drive-in ramp"),
    ],
    PlaceType.INTERESTING: [
        ("The Great Linden", "Lipová", 0.52, None, "Planted in 1781 and six metres round."),
        ("St Anne's church", "Kostelní", 0.5, "Sun 9:00–12:00", "A baroque church with frescoes."),
        ("Lookout tower", "Na Vyhlídce", 0.62, DAYLIGHT, "112 steps to a view of the city."),
        ("Mill wheel", "Mlýnská", 0.5, None, "Restored by volunteers. It turns on Sundays."),
        ("Plague column", "náměstí Míru", 0.9, None, "Sandstone, raised in 1715."),
        ("Brewery cellars", "Pivovarská", 0.8, "Sat 10:00–16:00", "Guided tours every hour."),
    ],
}
