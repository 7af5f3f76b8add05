Feature: Water split

  Scenario: The tanker cost is split by use
    Given flat A used 10 units and flat B used 30 units
    When the admin previews a tanker total of ₹4,000
    Then the preview shows ₹1,000 for A and ₹3,000 for B
