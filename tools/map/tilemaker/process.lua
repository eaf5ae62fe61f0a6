-- Writes the part of the OpenMapTiles schema that the app's style draws.

node_keys = { "place" }

-- The first zoom at which each class appears.
local PLACE_ZOOMS = { city = 3, town = 7, village = 9, suburb = 11 }
local ROAD_ZOOMS = { motorway = 3, trunk = 5, primary = 7, secondary = 9, tertiary = 10, minor = 11 }
local RAMP_ZOOM = 10
local ROAD_NUMBER_ZOOM = 8
local STREET_NAME_ZOOM = 12

local MINOR_ROADS = { unclassified = true, residential = true, living_street = true }
local BUILT_UP = { residential = true, commercial = true, industrial = true, retail = true }

-- tilemaker 2 hands each function an object. tilemaker 3 has the same calls as globals.
local globals_as_object = setmetatable({}, {
  __index = function(_, name)
    return function(_, ...) return _G[name](...) end
  end,
})

local function add(osm, layer, class, zoom, is_area)
  osm:Layer(layer, is_area)
  osm:Attribute("class", class)
  osm:MinZoom(zoom)
end

local function copy_tags(osm, keys)
  for _, key in ipairs(keys) do
    if osm:Holds(key) then osm:Attribute(key, osm:Find(key)) end
  end
end

-- An area appears once it is three points across. At zoom 12 a point is 14 m of Bulgaria.
local function add_area(osm, layer, class)
  local side_m = math.sqrt(math.abs(osm:Area()))
  for zoom = 5, 12 do
    if side_m >= 3 * 14 * 2 ^ (12 - zoom) then return add(osm, layer, class, zoom, true) end
  end
end

local function add_road(osm, highway)
  local ramp_class = highway:match("^(.+)_link$")
  local class = MINOR_ROADS[highway] and "minor" or ramp_class or highway
  local zoom = ROAD_ZOOMS[class]
  if not zoom then return end

  if ramp_class then
    return add(osm, "transportation", class, math.max(zoom, RAMP_ZOOM), false)
  end

  add(osm, "transportation", class, zoom, false)
  if osm:Holds("ref") then
    add(osm, "transportation_name", class, math.max(zoom, ROAD_NUMBER_ZOOM), false)
    copy_tags(osm, { "ref" })
  end
  if osm:Holds("name") then
    add(osm, "transportation_name", class, STREET_NAME_ZOOM, false)
    copy_tags(osm, { "name", "name:bg" })
  end
end

function node_function(node)
  local osm = node or globals_as_object
  local place = osm:Find("place")
  if PLACE_ZOOMS[place] then
    add(osm, "place", place, PLACE_ZOOMS[place], false)
    copy_tags(osm, { "name", "name:bg" })
  end
end

function way_function(way)
  local osm = way or globals_as_object
  local landuse, natural, waterway = osm:Find("landuse"), osm:Find("natural"), osm:Find("waterway")

  if osm:Holds("highway") then
    add_road(osm, osm:Find("highway"))
  elseif waterway == "river" then
    add(osm, "waterway", "river", 8, false)
  elseif not osm:IsClosed() then
    return
  elseif waterway == "riverbank" or osm:Find("water") == "river" then
    add_area(osm, "water", "river")
  elseif natural == "water" or landuse == "reservoir" then
    add_area(osm, "water", "lake")
  elseif natural == "wood" or landuse == "forest" then
    add_area(osm, "landcover", "wood")
  elseif BUILT_UP[landuse] then
    add_area(osm, "landuse", landuse)
  end
end
