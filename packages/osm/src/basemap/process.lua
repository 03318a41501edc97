-- Tells tilemaker 2 which OSM objects go in which layer, and from which tile level.

node_keys = { "place" }

-- Level, and a population that orders the names where OSM gives none.
local PLACES = {
  city = { 8, 50000 }, town = { 8, 5000 }, village = { 9, 500 },
  suburb = { 11, 400 }, hamlet = { 11, 50 }, locality = { 13, 0 },
}

-- Level and kind.
local ROADS = {
  motorway = { 8, "major" }, trunk = { 8, "major" }, primary = { 8, "major" },
  motorway_link = { 11, "minor" }, trunk_link = { 11, "minor" }, primary_link = { 11, "minor" },
  secondary = { 9, "major" }, tertiary = { 10, "minor" }, unclassified = { 10, "minor" },
  residential = { 11, "minor" }, living_street = { 12, "minor" }, service = { 12, "minor" },
  track = { 12, "path" }, cycleway = { 12, "path" }, path = { 12, "path" }, footway = { 13, "path" },
}

local STREAMS = { river = 9, canal = 11, stream = 12 }

-- An area appears at the level where it covers a few pixels.
local function add_area(way, layer, least_m2)
  local level = 8
  while level < 13 and way:Area() < least_m2 / 4 ^ (level - 8) do level = level + 1 end
  way:Layer(layer, true)
  way:MinZoom(level)
end

function node_function(node)
  local place, name = PLACES[node:Find("place")], node:Find("name")
  if not place or name == "" then return end
  node:Layer("place", false)
  node:MinZoom(place[1])
  node:Attribute("name", name)
  node:AttributeNumeric("population", tonumber(node:Find("population")) or place[2])
end

function way_function(way)
  local natural, landuse = way:Find("natural"), way:Find("landuse")
  if way:IsClosed() then
    if natural == "water" or landuse == "reservoir" then return add_area(way, "water", 200000) end
    if natural == "wood" or landuse == "forest" then return add_area(way, "forest", 2000000) end
  end
  if way:Holds("tunnel") and way:Find("tunnel") ~= "no" then return end

  local road = ROADS[way:Find("highway")]
  if way:Find("railway") == "rail" and not way:Holds("service") then road = { 9, "rail" } end
  local stream = STREAMS[way:Find("waterway")]
  if road and way:Find("area") ~= "yes" then
    way:Layer("road", false)
    way:MinZoom(road[1])
    way:Attribute("kind", road[2])
  elseif stream then
    way:Layer("stream", false)
    way:MinZoom(stream)
  end
end
