LECTURE_SENTENCES = (
    "Today we look at how the ocean moves heat around the planet.",
    "Surface currents are driven by the wind and steered by the rotation of the Earth.",
    "The Gulf Stream carries warm water from the tropics toward northern Europe.",
    "As that water cools it becomes denser, and near Greenland it begins to sink.",
    "Salt matters too, because salty water is heavier than fresh water.",
    "One full trip around this deep circulation takes about a thousand years.",
    "Along the coast of Peru, upwelling brings cold water and nutrients to the surface.",
    "That is why some of the richest fishing grounds lie there.",
    "When the trade winds weaken, the upwelling slows and we call it El Niño.",
    "We measure all of this with about four thousand drifting floats.",
    "For next week, read chapter seven and sketch the five main gyres.",
    "The lab report is due on Friday at noon.",
)
